import zoneinfo

# Makes ZoneInfo read the tzdata package. An outdated system database would shift deadlines.
zoneinfo.reset_tzpath([])
