const company = {
  setup: {
    title: 'Company setup',
    subtitle: 'Three details, then add your team',
    submit: 'Create company',
  },
  settings: 'Company settings',
  name: 'Company name',
  currency: 'Currency code',
  currencyHint: 'Three letters, like SAR. Fixed after the first invoice or payment.',
  taxRate: 'Tax rate',
  taxRateHint: 'For new invoices. Enter 0 for no tax.',
  invoiceDetails: 'Printed on invoices',
  address: 'Address (optional)',
  phone: 'Phone (optional)',
  taxNumber: 'Tax number (optional)',
  invoiceFooter: 'Footer (optional)',
  validation: { currency: 'Enter three letters, like SAR or USD' },
};

const creditSetting = {
  title: 'Credit setting',
  question: 'When a sale goes over a customer’s credit limit',
  policies: { warn: 'Warn', block: 'Block' },
  descriptions: {
    warn: 'The delegate sees a warning and can still sell on credit.',
    block: 'The delegate can only sell if the customer pays in full.',
  },
  scope: 'Applies to the whole company',
  scopeHint: 'Each device follows a change after its next sync.',
};

const choosePassword = {
  title: 'Choose your password',
  subtitle: 'It replaces your temporary one',
  submit: 'Set password',
  lengthHint: 'At least 8 characters',
  validation: { unchanged: 'Choose a password of your own, not a temporary one' },
};

const people = {
  subtitle: 'Supervisors and delegates',
  search: 'Search name or e-mail',
  empty: 'Add your first supervisor',
  add: 'Add person',
  edit: 'Edit person',
  filters: {
    all: 'All',
    supervisors: 'Supervisors',
    delegates: 'Delegates',
    deactivated: 'Deactivated',
  },
  statuses: { active: 'Active', passwordPending: 'Invited', deactivated: 'Deactivated' },
  delegateCount_zero: 'No delegates',
  delegateCount_one: '{{count}} delegate',
  delegateCount_other: '{{count}} delegates',
  name: 'Name',
  emailHint: 'Used to sign in. It does not need a mailbox.',
  roleHints: {
    supervisor: 'Plans tours and reads reports.',
    delegate: 'Sells and collects on a registered device.',
  },
  supervisor: 'Reports to',
  noSupervisor: 'No supervisor',
  access: 'Access',
  active: 'Active',
  activeHint: 'Can sign in',
  deactivate: 'Deactivate',
  deactivateTitle: 'Deactivate this person?',
  deactivation: 'They lose access at once',
  deactivationHints: {
    supervisor: 'Their history is kept.',
    delegate:
      'Their history is kept. Unsent changes stay on their device until you activate them again.',
  },
  changeRole: 'Change role',
  changeRoleTitle: 'Change their role?',
  roleChanges: {
    supervisor: 'Their devices will be unassigned',
    delegate: 'They will need a device',
  },
  roleChangeHints: {
    supervisor:
      'Ask them to sync first. Unsent changes stay on a device until it is assigned back to them as a delegate.',
    delegate: 'They cannot sign in until you assign one to them in Devices.',
  },
  replacement: 'Move their delegates to',
  replacementHint_one: '{{count}} delegate needs a new supervisor.',
  replacementHint_other: '{{count}} delegates need a new supervisor.',
  noReplacement: 'No other supervisor',
  noReplacementHint: 'Add another supervisor first.',
  password: {
    title: 'Temporary password',
    copy: 'Copy password',
    shownOnce: 'Shown only once',
    shownOnceHint: 'Pass it on now. They choose their own password when they sign in.',
    issue: 'New temporary password',
    issueTitle: 'Replace their password?',
    issueMessage:
      'The current password of {{name}} stops working. They need the temporary one to carry on.',
    issueConfirm: 'Replace',
  },
};

const devices = {
  subtitle: 'Handhelds that can sell',
  search: 'Search label, ID or delegate',
  empty: 'Register your first device',
  emptyHint: 'A delegate can sign in only on a device assigned to them.',
  add: 'Add device',
  edit: 'Edit device',
  registerThis: 'Register this device',
  addHint: 'Register the phone in your hand, or paste an ID that a delegate sent you.',
  alreadyRegistered:
    'The phone in your hand is already registered as {{label}}. For another, paste the ID that its delegate sent you.',
  registerOther: 'Enter a device ID',
  filters: {
    all: 'All',
    stale: 'Not syncing',
    reinstalled: 'Reinstalled',
    unassigned: 'Unassigned',
    blocked: 'Blocked',
  },
  states: {
    active: 'Active',
    stale: 'Not syncing',
    unused: 'Not used yet',
    unassigned: 'Unassigned',
    blocked: 'Blocked',
  },
  synced: 'Synced {{time}}',
  neverSynced: 'Never synced',
  reinstalled: 'Reinstalled',
  reinstalledAt: 'Reinstalled {{time}}',
  reinstallHint:
    'The app’s storage was reset, so unsent changes may be lost. Compare the paper copies with the invoices here.',
  stale: 'No sync today or yesterday',
  staleHint:
    'Reports leave out anything still on this device. Ask the delegate to connect and sync.',
  label: 'Label',
  labelHint: 'Starts each invoice number. Letters and digits only.',
  deviceIdHint: 'An unregistered phone shows its ID when the delegate tries to sign in.',
  ownDeviceIdHint: 'Read from the phone in your hand.',
  identityHint: 'The label and the ID are fixed once a delegate signs in on the device.',
  paste: 'Paste device ID',
  clipboardEmpty: 'Copy the device ID first',
  delegate: 'Delegate',
  noDelegate: 'No delegate',
  noDelegateHint: 'Nobody can sell on this device',
  noCandidates: 'No delegate to assign',
  noCandidatesHint: 'Add a delegate in People first.',
  assignedTo: 'Assigned to',
  assign: 'Assign',
  assignTitle: 'Assign to',
  unblock: 'Unblock',
  actions: { block: 'Block', unassign: 'Unassign', reassign: 'Reassign' },
  confirmations: {
    block: 'Block {{label}}?',
    unassign: 'Unassign {{label}}?',
    reassign: 'Reassign {{label}}?',
  },
  consequences: {
    block:
      'Nobody can sync or sign in as a delegate on it. Unsent changes stay on the device until it is unblocked.',
    unassign:
      '{{name}} loses access to it. Unsent changes stay on the device until it is assigned back to them.',
    reassign:
      'It goes to {{newName}}. Unsent changes stay on the device until it is assigned back to {{name}}.',
  },
  validation: { label: 'Use only the letters A to Z and digits' },
};

export const organizationTexts = { company, creditSetting, choosePassword, people, devices };
