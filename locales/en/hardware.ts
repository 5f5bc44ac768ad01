export const hardwareTexts = {
  permissions: { openSettings: 'Open settings' },
  printer: {
    title: 'Printer',
    subtitle: 'Bluetooth receipts',
    notChosen: 'No printer chosen',
    notChosenHint: 'Print opens the system dialog',
    chosenHint: 'Prints your receipts',
    forget: 'Forget',
    pairedDevices: 'Paired devices',
    pairNew: 'Pair new',
    pairPrinter: 'Pair a printer',
    noDevices: 'No paired printers',
    noDevicesHint:
      'Turn the printer on and pair it in Bluetooth settings. The PIN is often 0000 or 1234.',
    paperWidth: 'Paper width',
    paperSizes: { '58mm': '58 mm', '80mm': '80 mm' },
    printTestPage: 'Print a test page',
    printing: 'Printing',
    sent: 'Sent to {{name}}',
    reprint: 'Reprint',
    useSystemDialog: 'Use the system dialog',
    permission: {
      allow: 'Allow Bluetooth',
      unrequested: {
        title: 'Connect a receipt printer',
        hint: 'Vanledger uses the Nearby devices permission only to send receipts to a printer that you have paired.',
      },
      denied: {
        title: 'Bluetooth is not allowed',
        hint: 'Receipts cannot reach the printer without the Nearby devices permission.',
      },
      blocked: {
        title: 'Bluetooth is not allowed',
        hint: 'In Settings, open Permissions and allow Nearby devices.',
      },
    },
    radio: {
      turnOn: 'Turn on Bluetooth',
      off: { title: 'Bluetooth is off', hint: 'Turn it on to see your paired printers.' },
      unsupported: {
        title: 'This device has no Bluetooth',
        hint: 'You can still print through the system dialog, or share a PDF.',
      },
    },
    failures: {
      permissionDenied: {
        title: 'Bluetooth is not allowed',
        message: 'Allow Nearby devices for Vanledger in this device’s settings, then retry.',
      },
      bluetoothOff: { title: 'Bluetooth is off', message: 'Turn Bluetooth on, then retry.' },
      notPaired: {
        title: 'The printer is not paired',
        message: 'Pair it again, or choose another one under Printer in your account.',
      },
      unreachable: {
        title: 'Cannot reach the printer',
        message: 'Check that it is on, nearby and not connected to another phone.',
      },
      interrupted: {
        title: 'Printing stopped',
        message:
          'The connection was lost. Tear off the partial receipt, turn the printer off and on, then retry.',
      },
      unexpected: { title: 'Could not print', message: 'Something went wrong. Nothing is lost.' },
    },
    testPage: {
      title: 'Test page',
      letters: 'Letters',
      letterSample: 'Café مرحبا',
      digits: 'Digits',
      footer: 'The lines should span the paper. If they do not, change the paper width.',
    },
  },
  scanner: {
    scanProducts: 'Scan products',
    scanBarcode: 'Scan barcode',
    aim: 'Point the camera at a barcode',
    repeatHint: 'Move away and back to add another.',
    addedCount_zero: 'Nothing added yet',
    addedCount_one: '{{count}} item added',
    addedCount_other: '{{count}} items added',
    added: 'Added. Now {{quantity}} {{unit}}.',
    inactive: 'Not added. This product is no longer sold.',
    unknown: 'Product not found',
    unknownHint: 'No barcode or SKU matches {{code}}.',
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    failed: 'The camera did not start',
    failedHint: 'Close other apps that use it, or type instead.',
    permission: {
      title: 'The camera is not allowed',
      allow: 'Allow camera',
      denied: 'Vanledger uses it only to read barcodes. You can also type instead.',
      blocked: 'Allow the camera in Settings to read barcodes. You can also type instead.',
    },
  },
};
