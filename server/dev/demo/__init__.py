"""Fictional accounts with a week of plans around today, for the development server."""
