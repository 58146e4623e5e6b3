from django.urls import path

from social.views import feed, follows, readers

api_urlpatterns = [
    path("feed", feed.FeedView.as_view()),
    path("readers", readers.ReaderSearchView.as_view()),
    path("readers/<uuid:user_id>", readers.ReaderView.as_view()),
    path("readers/<uuid:user_id>/books", readers.ReaderBooksView.as_view()),
    path("follow-summary", follows.FollowSummaryView.as_view()),
    path("follow-requests", follows.FollowRequestListView.as_view()),
    path("following", follows.FollowingListView.as_view()),
    path("following/<uuid:user_id>", follows.FollowingView.as_view()),
    path("followers", follows.FollowerListView.as_view()),
    path("followers/<uuid:user_id>", follows.FollowerView.as_view()),
    path("blocks", follows.BlockListView.as_view()),
    path("blocks/<uuid:user_id>", follows.BlockView.as_view()),
]
