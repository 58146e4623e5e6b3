from django.urls import path

from clubs.views import clubs, members, pages, schedule

CLUB = "clubs/<uuid:club_id>"
READ = f"{CLUB}/reads/<uuid:read_id>"

api_urlpatterns = [
    path("clubs", clubs.ClubListView.as_view()),
    path("clubs/at-risk", clubs.ClubsAtRiskView.as_view()),
    path("clubs/schedule", schedule.ScheduleView.as_view()),
    path("club-invites", clubs.InviteListView.as_view()),
    path("club-invites/<slug:token>", clubs.JoinView.as_view()),
    path("public-clubs/<slug:slug>", clubs.JoinView.as_view()),
    path(CLUB, clubs.ClubView.as_view()),
    path(f"{CLUB}/invite", clubs.InviteView.as_view()),
    path(f"{CLUB}/members", members.MemberListView.as_view()),
    path(f"{CLUB}/members/<uuid:user_id>", members.MemberView.as_view()),
    path(f"{CLUB}/bans", members.BanListView.as_view()),
    path(f"{CLUB}/bans/<uuid:user_id>", members.BanView.as_view()),
    path(f"{CLUB}/events", schedule.EventListView.as_view()),
    path(f"{CLUB}/events/<uuid:event_id>", schedule.EventView.as_view()),
    path(f"{CLUB}/reads", schedule.ReadListView.as_view()),
    path(READ, schedule.ReadView.as_view()),
    path(f"{READ}/opt-in", schedule.OptInView.as_view()),
    path(f"{READ}/acknowledgement", schedule.AcknowledgementView.as_view()),
    path(f"{READ}/pace", schedule.PaceView.as_view()),
]

page_urlpatterns = [
    path("club/<slug:slug>", pages.show_club, name="public-club"),
    path("invite/<slug:token>", pages.show_club),
]
