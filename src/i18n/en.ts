export const en = {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    continue: 'Continue',
    delete: 'Delete',
    dismiss: 'Dismiss',
    done: 'Done',
    edit: 'Edit',
    off: 'Off',
    on: 'On',
    save: 'Save',
    steps: '{{value}} steps',
    tryAgain: 'Try again',
  },
  tabs: {
    control: 'Control',
    presets: 'Presets',
    devices: 'Devices',
    settings: 'Settings',
  },
  connection: {
    state: {
      disconnected: 'Disconnected',
      connecting: 'Connecting',
      connected: 'Connected',
      demo: 'DEMO',
      error: 'Error',
    },
    noFocuser: 'No focuser',
    demoDevice: 'Demo device',
    demoDescription: 'Simulated focuser',
    unnamedDevice: 'USB serial device',
    disconnect: 'Disconnect',
    reconnect: 'Reconnect',
    unplugged: 'Focuser unplugged.',
    unpluggedMoving:
      'Focuser unplugged. The motor may still be moving: cut its power if in doubt.',
    lost: 'Connection lost: {{reason}}',
  },
  errors: {
    checkCable: 'Check the cable and power.',
    permissionDenied: {
      title: 'USB permission denied',
      advice:
        'Android needs your permission to use this device. Try again and allow access.',
    },
    openFailed: {
      title: 'The port could not be opened',
      advice:
        'Another app may be using it. Close that app, or replug the cable and scan again.',
    },
    unsupportedBaudRate: {
      title: 'Baud rate not supported',
      advice: 'This adapter rejected the baud rate. Choose 9600 in Settings.',
    },
    unsupportedDataBits: {
      title: 'Data bits not supported',
      advice: 'This adapter rejected the data bits. Choose 8 in Settings.',
    },
    unsupportedStopBits: {
      title: 'Stop bits not supported',
      advice: 'This adapter rejected the stop bits. Choose 1 in Settings.',
    },
    unsupportedParity: {
      title: 'Parity not supported',
      advice: 'This adapter rejected the parity. Choose None in Settings.',
    },
    unsupportedFlowControl: {
      title: 'Flow control not supported',
      advice:
        'This adapter rejected the flow control. Choose None in Settings.',
    },
    tooFewDataBits: {
      title: 'Too few data bits',
      advice:
        '5 or 6 data bits cannot carry the focuser’s commands. Choose 8 in Settings.',
    },
    notResponding: {
      title: 'Focuser not responding',
      advice:
        'Check the power. The baud rate may not match, or the controller may not use the myFocuserPro2 protocol.',
    },
    unparseableReplies: {
      title: 'Unreadable replies',
      advice:
        'The device answers, but not as a myFocuserPro2 does: check protocol/baud.',
    },
    detached: {
      title: 'Focuser unplugged',
      advice: 'Plug it in and scan again.',
    },
    cancelled: {
      title: 'Connection cancelled',
      advice: 'Tap the device to connect.',
    },
  },
  control: {
    position: 'Position · steps',
    positionLabel: 'Position {{position}}',
    idle: 'Idle',
    moving: 'Moving',
    movingTo: 'Moving → {{target}}',
    lastKnown: 'Last known',
    temperature: 'Temperature',
    temperatureChange: '{{change}} since move',
    deviceMax: 'Device max',
    safetyMax: 'Safety max',
    notSet: 'Not set',
    chooseDevice: 'Choose device',
    tryDemo: 'Try the demo',
    connecting: 'Waiting for the focuser…',
    savePreset: 'Save as preset',
    previous: 'Previous',
    history: 'History',
    eyepiece: 'Eyepiece',
    goTo: 'Go to',
    go: 'Go',
    goToTitle: 'Go to position',
    now: 'Now {{position}}',
    step: 'Step',
    customStep: 'Custom step',
    customStepDown: 'Minus custom step',
    customStepUp: 'Plus custom step',
    stop: 'STOP',
    stopCaption: 'Not an emergency stop. Be ready to cut power.',
    stopCaptionShort: 'Not an emergency stop',
  },
  notices: {
    positionChangedTitle:
      'Position was {{storedPosition}}, now {{reportedPosition}}',
    positionChanged:
      'Another focuser, another program or a lost count. Presets may be off.',
    openDetails: 'Open Focuser details',
    positionAboveLimit:
      'The position is above the limit of {{limit}}. Use Go with a position in range.',
    deviceMaxLower:
      'Your safety maximum is above the device maximum, so {{deviceMax}} applies.',
    temperatureCompensation:
      'Temperature compensation is on. The controller moves the motor by itself.',
  },
  rejection: {
    notConnected: 'No focuser is connected.',
    safetyMaxUnset: 'Set a safety maximum first.',
    notInteger: 'Enter a whole number of steps.',
    belowZero: '{{target}} is below the lowest position, 0.',
    aboveSafetyMax: '{{target}} is above your safety maximum of {{limit}}.',
    aboveDeviceMax: '{{target}} is above the device maximum of {{limit}}.',
    positionAboveLimit:
      'The focuser is above the limit. Use Go with a position from 0 to {{limit}}.',
  },
  move: {
    confirmTitle: 'Move to {{target}}?',
    confirm: 'Move',
    currentPosition: 'Position now',
    distance: 'Distance',
    recordedTemperature: 'Temperature then',
    currentTemperature: 'Temperature now',
    arrived: 'Arrived at {{position}}',
    stopped: 'Stopped at {{position}}',
    ignored: 'The focuser ignored the move. Check its power and try again.',
    noMotorSupply:
      'The focuser ignored the move: it reports no motor power supply.',
    endedShort: 'The focuser stopped at {{position}}, short of {{target}}.',
    haltedMovingAway:
      'Stopped: the focuser was moving away from its target. Check it before you move again.',
    haltedOutsideRange:
      'Stopped: the focuser was moving outside its allowed range.',
    haltedByNewLimit: 'Stopped: the target is above the new safety maximum.',
    targetDropped: 'A waiting move was cancelled when you left the app.',
  },
  keypad: {
    clear: 'Clear',
    backspace: 'Delete digit',
    outOfRange: 'Enter a whole number from {{min}} to {{max}}.',
  },
  safety: {
    title: 'Before you move the focuser',
    adviceMaximum: 'Set a conservative maximum before moving.',
    advicePath: 'Keep the travel path clear.',
    advicePower: 'Be ready to cut power.',
    field: 'Safety maximum',
    setMaximum: 'Set maximum',
    later: 'Later',
    connectedHint: 'Position now {{position}} · Device maximum {{deviceMax}}',
    disconnectedHint:
      'You can set this after connecting. The demo focuser starts at {{position}} of {{deviceMax}}.',
    fromDemo:
      'This value was entered in demo mode. Check it against your telescope.',
    belowPosition: 'This is below the current position, {{position}}.',
  },
  devices: {
    scan: 'Scan',
    rescan: 'Rescan',
    scanning: 'Scanning…',
    demoHint: 'Try the controls without hardware',
    usbSection: 'USB serial devices',
    notScannedTitle: 'Plug in your focuser',
    notScanned: 'Connect it with an OTG adapter, then tap Scan.',
    emptyTitle: 'No serial devices found.',
    empty: 'Check the OTG adapter, power and cable.',
    adviceOtg: 'Use an OTG adapter. C-to-C cables often fail.',
    adviceCable: 'Use a data cable, not one that only charges.',
    adviceHub: 'Add a powered hub if the controller stays dark.',
    scanFailedTitle: 'The scan failed.',
    scanFailed: 'Replug the adapter and scan again.',
    noUsbHostTitle: 'This phone has no USB host support',
    noUsbHost: 'It cannot control a focuser. You can still try the demo.',
    scanNote:
      'Scanning only lists devices. Nothing is opened or sent until you tap one.',
    stage: {
      permission: { pending: 'USB permission', done: 'USB permission granted' },
      port: { pending: 'Open the port', done: 'Port opened at {{settings}}' },
      reply: { pending: 'Reply from the focuser', done: 'The focuser replied' },
    },
    searchBaudRates: 'Try other baud rates',
    searchProgress:
      'Trying {{baudRate}} baud ({{attemptNumber}} of {{attemptCount}})',
    searchFailed:
      'No baud rate got an answer. Check the power and cable; the controller may not use the myFocuserPro2 protocol. Your settings are unchanged.',
    baudRateFound:
      'The focuser answered at {{baudRate}} baud. Saved in Settings.',
    openSettings: 'Open Settings',
  },
  presets: {
    add: 'Add preset',
    addTitle: 'New preset',
    editTitle: 'Edit preset',
    import: 'Import',
    export: 'Export',
    search: 'Search presets',
    emptyTitle: 'No presets yet.',
    empty: 'Save one from Control or add one here.',
    noMatchTitle: 'No preset matches.',
    noMatch: 'Try another part of its name or note.',
    hereNow: 'Here now',
    movingHere: 'Moving here',
    aboveSafetyMax: 'Above safety max',
    aboveDeviceMax: 'Above device max',
    savedAt: 'saved at {{temperature}}',
    notConnectedTitle: 'No focuser connected',
    notConnected: 'Connect a focuser to move to a preset.',
    openDevices: 'Open Devices',
    suggestedName: 'Focus {{number}}',
    name: 'Name',
    position: 'Position',
    note: 'Note (optional)',
    useCurrentPosition: 'Use current position',
    saved: 'Saved “{{name}}”.',
    deleteTitle: 'Delete this preset?',
    discardTitle: 'Discard your changes?',
    discard: 'Discard',
    problems: {
      entry: 'This entry is not a preset.',
      name: 'The name needs 1 to 40 characters.',
      position: 'The position must be a whole number from 0 to 10,000,000.',
      note: 'The note must be text of at most 200 characters.',
      temperatureC: 'The temperature is not a number.',
      createdAt: 'The creation time is not an ISO date and time.',
      updatedAt: 'The update time is not an ISO date and time.',
      duplicateName: 'Another preset has this name.',
      listFull: 'You have 1,000 presets, the most that fit. Delete one first.',
    },
  },
  presetImport: {
    result: 'Imported {{importedCount}}, skipped {{skippedCount}}',
    entry: 'Entry {{number}}',
    clashTitle: 'This name is already used',
    clashProgress: '{{number}} of {{total}}',
    existingPosition: 'On this phone',
    incomingPosition: 'In the file',
    applyToAll: 'Apply to all',
    replace: 'Replace',
    keepBoth: 'Keep both',
    cancel: 'Cancel import',
    failedTitle: 'Nothing was imported',
    errors: {
      tooLarge: 'The file is over 5 MB, too large for a preset file.',
      notUtf8: 'The file is not UTF-8 text. Save it as UTF-8 and try again.',
      notJson:
        'The file is not valid JSON. Choose a file made with Export. If you edited it, look for a stray comma, a comment or a missing quote.',
      wrongFormat:
        'The file is not a focuser preset file: it needs the format “focuser-presets”, a version number and a list of presets.',
      newerVersion:
        'The file is from a newer version of Drawtube. Update the app and try again.',
      tooManyPresets:
        'That would make more than 1,000 presets. Delete some, or import a smaller file.',
      readFailed:
        'The file could not be opened. Copy it to this phone and try again.',
      storageFailed:
        'The phone’s storage could not be used. Free some space and try again.',
    },
  },
  files: {
    saved: 'Saved {{name}}',
    saveFailed: 'The file could not be saved. Try another folder.',
  },
  storage: {
    writeFailed:
      'Your change could not be saved on this phone. Free some space and try again.',
    settingsNotRead:
      'Some saved settings could not be read, so defaults are in use. Check your safety maximum.',
    presetsNotRead:
      'Some saved presets could not be read. Nothing was deleted.',
    presetsUnreadable:
      'Your saved presets could not be read. They are still on this phone.',
    presetsCorrupt:
      'Some saved presets are damaged and not shown. The original data is kept.',
    saveCopy: 'Save a copy',
  },
  brightScreen: {
    filePicker: {
      title: 'The file picker is bright',
      message: 'It belongs to Android and cannot be shown in red.',
    },
    themeChange: {
      title: 'Leave the red night theme?',
      message: 'The screen will be bright enough to spoil your night vision.',
    },
  },
  eyepiece: {
    close: 'Close Eyepiece mode',
    stepSize: 'Step size',
    upHint: 'Volume up · hold to repeat',
    downHint: 'Volume down · hold to repeat',
  },
  history: {
    position: 'Position',
    chartLabel: '{{title}} chart from {{min}} to {{max}}',
    recent: 'Recent positions',
    noStops: 'Each position that you stop at appears here.',
    emptyTitle: 'Nothing recorded yet.',
    empty:
      'Move the focuser, and this connection’s positions and temperatures appear here.',
    noProbe: 'This focuser reports no temperature probe.',
  },
  details: {
    title: 'Focuser details',
    emptyTitle: 'No focuser connected.',
    empty: 'Connect one to see its firmware and settings.',
    adapterSection: 'Adapter',
    device: 'Device',
    chip: 'Chip',
    usbId: 'USB ID',
    serialSettings: 'Serial settings',
    controllerSection: 'Controller',
    firmware: 'Firmware version',
    probe: 'Temperature probe',
    stepMode: 'Step mode',
    fullStep: 'Full step',
    backlash: 'Firmware backlash',
    temperatureCompensation: 'Temperature compensation',
    motorSupply: 'Motor supply',
    present: 'Present',
    missing: 'Missing',
    speedSection: 'Motor speed',
    speed: { slow: 'Slow', medium: 'Medium', fast: 'Fast' },
    countSection: 'Step count',
    idleOnly: 'Only while idle',
    setPosition: 'Set current position',
    setPositionHint:
      'Corrects the controller’s count when it no longer matches the drawtube. Nothing moves.',
    confirmPositionTitle: 'Set the position to {{position}}?',
    confirmPositionMessage:
      'Nothing moves. Only the count changes, and your presets and safety maximum follow the new count.',
    oldCount: 'Count now',
    newCount: 'New count',
    confirmPosition: 'Set position',
    positionSet: 'The position is now {{position}}.',
    notConfirmed:
      'The controller did not confirm the change. Try again while it is idle.',
  },
  log: {
    title: 'Serial log',
    hidePolls: 'Hide routine polls',
    save: 'Save as text file',
    clear: 'Clear log',
    emptyTitle: 'The log is empty.',
    empty: 'Commands, replies and connection events appear here.',
    kind: {
      sent: 'Sent',
      received: 'Received',
      ignored: 'Ignored',
      event: 'Event',
    },
  },
  settings: {
    focuserSection: 'Focuser',
    stepSizes: 'Step sizes',
    stepSize: 'Step size {{number}}',
    backlashSection: 'Backlash compensation',
    backlash: 'Backlash',
    approach: 'Final approach',
    approachDirection: { increasing: 'Increasing', decreasing: 'Decreasing' },
    backlashHint:
      'Go, presets, Previous and History overshoot and return, so they always arrive from one side. Steps never overshoot.',
    firmwareBacklash:
      'The controller’s own backlash compensation is on, so Drawtube adds none.',
    displaySection: 'Display',
    theme: 'Theme',
    themes: { light: 'Light', dark: 'Dark', red: 'Red night' },
    nightBrightness: 'Night brightness',
    language: 'Language',
    serialSection: 'Serial',
    serialHint: 'Applies on the next connect',
    baudRate: 'Baud rate',
    dataBits: 'Data bits',
    stopBits: 'Stop bits',
    parity: 'Parity',
    parities: {
      none: 'None',
      odd: 'Odd',
      even: 'Even',
      mark: 'Mark',
      space: 'Space',
    },
    flowControl: 'Flow control',
    flowControls: {
      none: 'None',
      rtscts: 'RTS/CTS',
      dsrdtr: 'DSR/DTR',
      xonxoff: 'XON/XOFF',
    },
    timeout: 'Timeout',
    shortTimeout:
      'A controller with a probe pauses for up to 750 ms, so a timeout below 1,000 ms can end the connection.',
    restoreDefaults: 'Restore defaults',
    serialChanged: 'The open connection uses other serial settings.',
    generalSection: 'General',
    haptics: 'Haptic feedback',
    demoMode: 'Demo mode',
  },
  about: {
    title: 'About Drawtube',
    version: 'Version {{version}}',
    safetySection: 'Safety',
    stopAdvice:
      'STOP is a command sent over the cable. It is not an emergency stop.',
    privacySection: 'Privacy',
    privacy:
      'Drawtube has no account, advertising, analytics or network access. Settings and presets stay on this phone. Device information is used only to identify and operate your focuser.',
    controllersSection: 'Supported controllers',
    controllers:
      'Controllers that use the myFocuserPro2 serial protocol: Arduino Nano builds, the Gemini Focuser Pro, and ESP builds in serial mode. Adapters: CH34x, FTDI, CP210x, PL2303 and CDC-ACM. Moonlite and first-generation myFocuserPro controllers do not work.',
    noticesSection: 'Open-source notices',
  },
  crash: {
    title: 'Something went wrong.',
    message: 'Your settings and presets are safe.',
  },
};

export type Translations = typeof en;
