// Lets the service user store and activate its Wi-Fi profile.
polkit.addRule(function (action, subject) {
  if (
    subject.user === 'gatepost' &&
    (action.id === 'org.freedesktop.NetworkManager.network-control' ||
      action.id === 'org.freedesktop.NetworkManager.settings.modify.system')
  ) {
    return polkit.Result.YES;
  }
});
