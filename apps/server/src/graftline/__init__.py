"""Graftline API server."""
