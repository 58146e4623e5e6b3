from django.urls import path

from reviews import views

api_urlpatterns = [
    path("catalog/<uuid:catalog_book_id>/ratings", views.BookRatingsView.as_view()),
    path("catalog/<uuid:catalog_book_id>/reviews", views.BookReviewsView.as_view()),
    path("catalog/<uuid:catalog_book_id>/own-review", views.OwnReviewView.as_view()),
    path("readers/<uuid:user_id>/reviews", views.ReaderReviewsView.as_view()),
]
