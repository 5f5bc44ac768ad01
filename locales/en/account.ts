export const account = {
  roles: { admin: 'Admin', supervisor: 'Supervisor', delegate: 'Delegate' },
  role: 'Role',
  company: 'Company',
  device: 'Device',
  deviceId: 'Device ID',
  settings: 'Settings',
  appearance: 'Appearance',
  appearances: { dark: 'Dark', light: 'Light', system: 'System' },
  version: 'Vanledger {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You will need a connection to sign in again.',
    unsent_one:
      '{{count}} change is not sent yet. It stays on this device and syncs when you sign in here again, which needs a connection.',
    unsent_other:
      '{{count}} changes are not sent yet. They stay on this device and sync when you sign in here again, which needs a connection.',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    new: 'New password',
    repeated: 'Repeat new password',
    changed: 'Password changed',
  },
};
