# The app's configuration claims the same paths on the host of PUBLIC_URL.
SHARED_LINK_PATH_PREFIX = "/open/"
SIGN_IN_CALLBACK_PATH = "/auth/callback"
