"""What makes a queued offline write safe to send late, or twice."""
