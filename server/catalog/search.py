"""Ranked search of the listed entries. Each step ranks a bounded number of candidates."""

from django.contrib.postgres.search import TrigramSimilarity, TrigramWordSimilarity
from django.db import connection, transaction
from django.db.models import Q, QuerySet

from catalog.isbn import parse_isbn
from catalog.models import CatalogBook
from catalog.text import build_search_text
from reviews.ratings import annotate_ratings

MAX_RESULT_COUNT = 30
MAX_CANDIDATE_COUNT = 200
# The strict threshold runs first, so that weak matches cannot displace close ones.
TYPO_SIMILARITY_THRESHOLDS = (0.7, 0.4)


def search_catalog(query: str) -> list[CatalogBook]:
    if isbn := parse_isbn(query):
        return _load_results(CatalogBook.objects.filter_listed().filter(isbn=isbn))
    search_text = build_search_text(query)
    if not search_text:
        return []
    return _search_word_prefixes(search_text) or _search_similar_words(search_text)


def _search_word_prefixes(search_text: str) -> list[CatalogBook]:
    listed_ids = CatalogBook.objects.filter_listed().values("id")
    # Non-ASCII text matches anywhere, because Chinese and Japanese put no spaces between words.
    patterns = [f" {word}" if word.isascii() else word for word in search_text.split()]
    word_matches = listed_ids.filter(*[Q(search_text__contains=pattern) for pattern in patterns])
    # Selected separately, so that the title "It" is found among all the titles with that word.
    title_matches = listed_ids.filter(search_title__startswith=search_text).order_by("search_title")
    candidate_ids = title_matches[:MAX_RESULT_COUNT].union(word_matches[:MAX_CANDIDATE_COUNT])
    return _rank_candidates(candidate_ids, search_text)


@transaction.atomic
def _search_similar_words(search_text: str) -> list[CatalogBook]:
    listed_ids = CatalogBook.objects.filter_listed().values("id")
    matches = listed_ids.filter(search_text__trigram_word_similar=search_text)
    for threshold in TYPO_SIMILARITY_THRESHOLDS:
        with connection.cursor() as cursor:
            cursor.execute(
                "SELECT set_config('pg_trgm.word_similarity_threshold', %s, true)", [str(threshold)]
            )
        if results := _rank_candidates(matches[:MAX_CANDIDATE_COUNT], search_text):
            return results
    return []


def _rank_candidates(candidate_ids: QuerySet, search_text: str) -> list[CatalogBook]:
    word_score = TrigramWordSimilarity(search_text, "search_text")
    title_score = TrigramSimilarity("search_title", search_text)
    candidates = CatalogBook.objects.filter(id__in=candidate_ids)
    ranked = candidates.order_by((word_score + title_score).desc(), "search_title", "id")
    return _load_results(ranked)


def _load_results(entries: QuerySet[CatalogBook]) -> list[CatalogBook]:
    return list(annotate_ratings(entries)[:MAX_RESULT_COUNT])
