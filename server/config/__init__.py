# Imported with the package, so that `shared_task` binds to this application in every process.
from config.celery import app as celery_app

__all__ = ["celery_app"]
