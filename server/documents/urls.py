from django.urls import path

from documents import views

urlpatterns = [
    path("sync/push", views.PushView.as_view()),
    path("sync/pull", views.PullView.as_view()),
    path("documents/<path:id>/revisions", views.RevisionListView.as_view()),
]
