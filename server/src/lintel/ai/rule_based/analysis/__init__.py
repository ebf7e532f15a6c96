"""Report pages to findings, without an AI model. `pipeline` lists the stages."""
