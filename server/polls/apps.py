from django.apps import AppConfig


class PollsConfig(AppConfig):
    name = "polls"

    def ready(self) -> None:
        from moderation.targets import register_report_target
        from polls.access import can_join_poll_room, find_reportable_poll
        from polls.services import delete_poll
        from realtime.rooms import register_room_type

        register_room_type("poll", can_join_poll_room)
        register_report_target("poll", find_reportable_poll, delete_poll)
