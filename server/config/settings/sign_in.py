"""Settings of the sign-in methods and of the links that open the app."""
