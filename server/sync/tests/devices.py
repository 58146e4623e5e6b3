"""Builds records in the app's format and sends them as a device does."""

import time
import uuid

CREATED_AT = "2027-01-01T09:00:00.000Z"


def get_now_ms():
    return int(time.time() * 1000)


def build_book(**fields):
    return {
        "id": str(uuid.uuid4()),
        "title": "Middlemarch",
        "authors": ["George Eliot"],
        "progress": {"unit": "pages", "total": 300, "current": 0},
        "createdAt": CREATED_AT,
        **fields,
    }


def build_plan(book, **fields):
    schedule = {
        "mode": "endDate",
        "unit": "pages",
        "total": 300,
        "startDate": "2027-01-12",
        "startValue": 0,
        "endDate": "2027-01-13",
        "dailyPace": None,
        "distribution": "fixed",
        "excludedWeekdays": [0, 6],
        "excludedDates": ["2027-01-20"],
        "milestones": [
            {"date": "2027-01-12", "targetValue": 150},
            {"date": "2027-01-13", "targetValue": 300},
        ],
        "createdAt": CREATED_AT,
    }
    return {"id": book["id"], "schedule": schedule, "archivedMilestones": [], **fields}


def build_log(book, **fields):
    return {
        "id": str(uuid.uuid4()),
        "bookId": book["id"],
        "kind": "reading",
        "value": 40,
        "unit": "pages",
        "total": 300,
        "readIndex": 0,
        "date": "2027-01-11",
        "loggedAt": CREATED_AT,
        "replacesLogId": None,
        **fields,
    }


def build_annotation(book, **fields):
    identity = {"id": str(uuid.uuid4()), "bookId": book["id"], "createdAt": CREATED_AT}
    return {**identity, "type": "quote", "text": "A sentence worth keeping.", **fields}


def build_alert(book):
    target = {"targetType": "milestone", "targetId": book["id"], "date": "2027-01-12"}
    setting = {"mode": "custom", "time": "08:30", "offsetMinutes": 15}
    return {"id": ":".join(target.values()), **target, "setting": setting}


def build_family(book):
    """Returns a book and one descendant of each type, as (type, record) pairs."""
    return [
        ("book", book),
        ("plan", build_plan(book)),
        ("log", build_log(book)),
        ("annotation", build_annotation(book)),
        ("alertOverride", build_alert(book)),
    ]


class Device:
    def __init__(self, client, clock_offset_ms=0):
        self.client = client
        self.id = str(uuid.uuid4())
        self.clock_offset_ms = clock_offset_ms

    def get_time(self):
        return get_now_ms() + self.clock_offset_ms

    def build_change(self, record_type, record, *, age_ms=0):
        values = {name: value for name, value in record.items() if name != "id"}
        edit = {"updatedAt": self.get_time() - age_ms, "values": values}
        return {"type": record_type, "id": record["id"], "edits": [edit]}

    def build_body(self, changes=(), deletions=()):
        return {
            "deviceId": self.id,
            "deviceTime": self.get_time(),
            "appVersion": "1.0.0",
            "changes": list(changes),
            "deletions": list(deletions),
        }

    def send(self, changes=(), deletions=(), **overrides):
        """Returns the rejections."""
        body = self.build_body(changes, deletions) | overrides
        response = self.client.post("/api/v1/sync/push", body)
        assert response.status_code == 200, response.content
        return response.json()["rejections"]

    def push(self, record_type, record, *, age_ms=0):
        return self.send([self.build_change(record_type, record, age_ms=age_ms)])

    def push_all(self, typed_records):
        return self.send([self.build_change(*typed_record) for typed_record in typed_records])

    def delete(self, record_type, record):
        return self.send(deletions=[{"type": record_type, "id": record["id"]}])

    def pull(self, cursor=0):
        response = self.client.get("/api/v1/sync/pull", {"cursor": cursor})
        assert response.status_code == 200, response.content
        return response.json()

    def pull_book(self):
        (book,) = self.pull()["books"]
        return book
