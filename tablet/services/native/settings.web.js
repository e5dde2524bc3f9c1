export const openSettingsFor = () =>
  Promise.reject(new Error('A browser has no such page. Set Bluetooth in the demo’s drawer.'));
