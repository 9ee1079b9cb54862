"""The English grammar of the built-in engine. Pure functions of text and `now`."""
