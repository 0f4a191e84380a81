"""Who may see what. Each condition is written once here and applied in SQL."""
