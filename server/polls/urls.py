from django.urls import URLPattern, path

from polls import views

POLL = "polls/<uuid:poll_id>"

api_urlpatterns = [
    path("polls", views.PollListView.as_view()),
    path("clubs/<uuid:club_id>/polls", views.ClubPollListView.as_view()),
    path("poll-links", views.LinkListView.as_view()),
    path("poll-links/<slug:token>", views.OpenLinkView.as_view()),
    path(POLL, views.PollView.as_view()),
    path(f"{POLL}/vote", views.VoteView.as_view()),
    path(f"{POLL}/close", views.CloseView.as_view()),
    path(f"{POLL}/next-read", views.NextReadView.as_view()),
    path(f"{POLL}/link", views.LinkView.as_view()),
]

page_urlpatterns: list[URLPattern] = []
