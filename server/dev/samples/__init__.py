"""Generated sample files: an inspection report, household paperwork and pictures."""
