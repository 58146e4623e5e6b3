from django.urls import URLPattern, path

from accounts import views

api_urlpatterns = [
    path("auth/magic-links", views.MagicLinkView.as_view()),
    path("auth/magic-links/redeem", views.MagicLinkRedeemView.as_view()),
    path("auth/magic-links/resend", views.MagicLinkResendView.as_view()),
    path("auth/session", views.SessionView.as_view()),
    path("profile", views.ProfileView.as_view()),
]
page_urlpatterns: list[URLPattern] = []
