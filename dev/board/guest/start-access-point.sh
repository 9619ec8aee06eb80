#!/usr/bin/env bash
# Usage: start-access-point.sh INTERFACE < HOSTAPD_SETTINGS
# Runs hostapd as the unit access-point-INTERFACE.
set -euo pipefail
interface=$1
subnet=192.168.${interface#wlan}

# A separate network namespace hides the radio from NetworkManager.
if [ ! -e "/run/netns/$interface" ]; then
  ip netns add "$interface"
  iw phy "$(cat "/sys/class/net/$interface/phy80211/name")" set netns name "$interface"
  ip -n "$interface" address add "$subnet.1/24" dev "$interface"
  systemd-run -q ip netns exec "$interface" dnsmasq --keep-in-foreground --pid-file \
    --port=0 --no-ping --leasefile-ro --dhcp-range="$subnet.10,$subnet.50"
fi

{
  printf '%s\n' "interface=$interface" hw_mode=g channel=1
  # A new BSSID, so that no cached scan result describes this access point.
  printf 'bssid=02:00:00:01:%02x:%02x\n' $((RANDOM % 256)) $((RANDOM % 256))
  cat
} >"/run/hostapd-$interface.conf"
systemctl stop "access-point-$interface" 2>/dev/null || true
systemd-run -q --collect --service-type=forking --unit="access-point-$interface" \
  ip netns exec "$interface" hostapd -B "/run/hostapd-$interface.conf"
