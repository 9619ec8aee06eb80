#!/usr/bin/env bash
# Runs in the guest's root file system. Builds gatepost_board, the drivers that
# Debian's kernel omits and btvirt, and then removes the toolchain.
set -euo pipefail
cd "$(dirname "$0")"
kernel_version=$(ls /usr/lib/modules)
kernel_source=linux-source-$(cut -d. -f1,2 <<<"$kernel_version")
build_packages=("linux-headers-$kernel_version" make gcc libc6-dev patch xz-utils)

sed -n '1s/^deb /deb-src /p' /etc/apt/sources.list >/etc/apt/sources.list.d/source.list
apt-get -qq update
apt-get -qq install -y --no-install-recommends "${build_packages[@]}"
apt-get -qq download "$kernel_source"
apt-get -qq source --download-only bluez

dpkg-deb --fsys-tarfile "$kernel_source"_*.deb | tar -xO "./usr/src/$kernel_source.tar.xz" |
  tar -xJ --strip-components=3 "$kernel_source"/drivers/{auxdisplay/{ht16k33.c,line-display.{c,h}},rtc/rtc-ds1307.c}
# x86 has no device tree, so the I2C id selects the type that "adafruit,3130" selects on the board.
sed -i 's/{ "ht16k33", 0 }/{ "3130", DISP_QUAD_14SEG }/; s/^\ti2c_set_clientdata(client, priv);/\tpriv->type = DISP_QUAD_14SEG;\n&/' ht16k33.c
echo 'obj-m := gatepost_board.o ht16k33.o line-display.o rtc-ds1307.o' >Kbuild
make -j2 -C "/usr/src/linux-headers-$kernel_version" M="$PWD" modules
install -D -m 644 -t "/usr/lib/modules/$kernel_version/extra" ./*.ko
depmod "$kernel_version"

mkdir bluez
tar -xf bluez_*.orig.tar.gz -C bluez --strip-components=1
cd bluez
patch -p1 <../btvirt.patch
ln -s . lib/bluetooth
gcc -O1 -w -D_GNU_SOURCE -DVERSION='"patched"' -I. -Ilib -o /usr/local/bin/btvirt \
  emulator/{main,serial,server,vhci,btdev,phy,le}.c lib/{bluetooth,hci,uuid}.c \
  src/shared/{util,queue,crypto,ecc,mainloop,mainloop-notify,io-mainloop,timeout-mainloop}.c

apt-get -qq purge -y --autoremove -o APT::AutoRemove::SuggestsImportant=false "${build_packages[@]}"
