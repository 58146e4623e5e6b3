import re

from django.core import mail


def read_latest_link():
    return re.search(r"https?://\S+", mail.outbox[-1].body).group()


def read_latest_token():
    return read_latest_link().rsplit("/", 1)[1]
