from django.apps import AppConfig


class ClubsConfig(AppConfig):
    name = "clubs"

    def ready(self) -> None:
        from clubs.access import can_join_club_room, find_reportable_club
        from clubs.services import delete_club
        from moderation.targets import register_report_target
        from realtime.rooms import register_room_type

        register_room_type("club", can_join_club_room)
        register_report_target("club", find_reportable_club, delete_club)
