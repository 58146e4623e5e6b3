from django.urls import path, re_path

from sharing.views import api, pages

api_urlpatterns = [
    path("links", api.ActiveLinksView.as_view()),
    path("links/profile", api.ProfileLinkView.as_view()),
    path("links/books/<uuid:book_id>", api.BookLinkView.as_view()),
    path("links/cards/<uuid:annotation_id>", api.CardLinkView.as_view()),
    path("shared/books/<slug:token>", api.SharedBookView.as_view()),
    path("shared/cards/<slug:token>", api.SharedCardView.as_view()),
    path("shared/readers/<slug:token>", api.SharedProfileView.as_view()),
]

page_urlpatterns = [
    path("b/<slug:token>", pages.show_book),
    path("b/<slug:token>/cover", pages.serve_book_cover),
    path("c/<slug:token>", pages.show_card),
    path("c/<slug:token>/image", pages.serve_card_image),
    path("r/<slug:token>", pages.show_profile),
    path("r/<slug:token>/avatar", pages.serve_profile_avatar),
    path("r/<slug:token>/covers/<uuid:media_id>", pages.serve_profile_cover, name="profile-cover"),
    re_path(r"^[bcr]/", pages.show_malformed_link),
]
