# Stands in for the device tree's `compatible = "gpio-keys"`.
ACTION=="add", SUBSYSTEM=="platform", KERNEL=="button@*", ATTR{driver_override}="gpio-keys", RUN+="/bin/sh -c 'echo %k > /sys/bus/platform/drivers_probe'"
