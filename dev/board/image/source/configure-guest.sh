#!/usr/bin/env bash
# Runs in the guest's root file system, after the last download.
set -euo pipefail
echo board >/etc/hostname
echo '127.0.0.1 localhost board' >/etc/hosts
: >/etc/resolv.conf
echo '/dev/vdb /opt ext4 ro 0 0' >/etc/fstab
systemctl -q enable btvirt board-ethernet
systemctl -q mask apt-daily.timer apt-daily-upgrade.timer e2scrub_reap hostapd NetworkManager-wait-online
printf '%s\n' virtio_pci virtio_blk ext4 >>/etc/initramfs-tools/modules
update-initramfs -u
