"""The server copy of the reminders that the phone schedules."""
