class DevIdentityProvider:
    """Accepts the ID token dev:<subject>."""
