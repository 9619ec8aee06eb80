#!/usr/bin/env bash
# Usage: build-image.sh OUTPUT_DIRECTORY
# Writes the guest's root.img, vmlinuz and initrd.img.
set -euo pipefail
output_directory=$(realpath "$1")
cd "$(dirname "$0")"
export PATH=$PATH:/usr/sbin

system_packages=linux-image-amd64,systemd-sysv,udev,dbus,kmod,iproute2,procps,libstdc++6
controller_packages=bluez,network-manager,wpasupplicant,wireless-regdb,polkitd,util-linux-extra,evtest,device-tree-compiler
test_packages=openssh-server,hostapd,dnsmasq-base,iw,e2fsprogs

mmdebstrap --variant=apt --format=ext2 --architectures=amd64 \
  --include="$system_packages,$controller_packages,$test_packages" \
  --dpkgopt='path-exclude=/usr/share/locale/*' --dpkgopt='path-exclude=/usr/share/doc/*' \
  --dpkgopt=force-unsafe-io \
  --essential-hook='sync-in root /' \
  --customize-hook='copy-in source /tmp' \
  --customize-hook='chroot "$1" bash /tmp/source/build-emulators.sh' \
  --customize-hook='chroot "$1" bash /tmp/source/configure-guest.sh' \
  --customize-hook="download /vmlinuz '$output_directory/vmlinuz'" \
  --customize-hook="download /initrd.img '$output_directory/initrd.img'" \
  trixie "$output_directory/root.img"

# Power-cut tests need ext4's journal.
tune2fs -O extents,dir_index,filetype "$output_directory/root.img"
e2fsck -fy "$output_directory/root.img" >/dev/null || [ $? -le 1 ]
resize2fs "$output_directory/root.img" 1G
tune2fs -O has_journal "$output_directory/root.img"
