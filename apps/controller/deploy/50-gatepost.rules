// Lets the service user scan for Wi-Fi, and store and activate its profiles.
polkit.addRule(function (action, subject) {
  if (
    subject.user === 'gatepost' &&
    (action.id === 'org.freedesktop.NetworkManager.network-control' ||
      action.id === 'org.freedesktop.NetworkManager.settings.modify.system' ||
      action.id === 'org.freedesktop.NetworkManager.wifi.scan')
  ) {
    return polkit.Result.YES;
  }
});
