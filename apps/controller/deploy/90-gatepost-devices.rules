# Gives the service user the RTC and the display, whenever their drivers load.
SUBSYSTEM=="rtc", OWNER="gatepost"
ACTION=="add|bind|change", TEST=="linedisp.0/message", RUN+="/bin/chown gatepost /sys%p/linedisp.0/message"
