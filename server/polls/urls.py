from django.urls import path

from polls import pages, views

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

page_urlpatterns = [
    path("p/<slug:token>", pages.show_poll),
    path("p/<slug:token>/images/<uuid:option_id>", pages.serve_option_image, name="poll-image"),
]
