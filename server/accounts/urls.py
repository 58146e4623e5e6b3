from django.urls import path

from accounts import page_views, views

api_urlpatterns = [
    path("account", views.AccountView.as_view()),
    path("auth/apple", views.AppleSignInView.as_view()),
    path("auth/google", views.GoogleSignInView.as_view()),
    path("auth/magic-links", views.MagicLinkView.as_view()),
    path("auth/magic-links/lookup", views.MagicLinkLookupView.as_view()),
    path("auth/magic-links/redeem", views.MagicLinkRedeemView.as_view()),
    path("auth/session", views.SessionView.as_view()),
    path("profile", views.ProfileView.as_view()),
]
page_urlpatterns = [
    path(".well-known/apple-app-site-association", page_views.get_apple_app_site_association),
    path(".well-known/assetlinks.json", page_views.get_asset_links),
    path("delete-account", page_views.request_deletion, name="request-deletion"),
    path("delete-account/<slug:token>", page_views.confirm_deletion),
    path("sign-in/<slug:token>", page_views.show_sign_in_link),
]
