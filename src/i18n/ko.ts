import type { Translations } from './en';

/** Model-made. No particle follows an inserted value, since its form would depend on that value. */
export const ko: Translations = {
  common: {
    back: '뒤로',
    cancel: '취소',
    close: '닫기',
    continue: '계속',
    delete: '삭제',
    dismiss: '알림 닫기',
    done: '완료',
    edit: '편집',
    off: '꺼짐',
    on: '켜짐',
    save: '저장',
    steps: '{{value}} 스텝',
    tryAgain: '다시 시도',
  },
  tabs: {
    control: '제어',
    presets: '프리셋',
    devices: '장치',
    settings: '설정',
  },
  connection: {
    state: {
      disconnected: '연결 안 됨',
      connecting: '연결 중',
      connected: '연결됨',
      demo: 'DEMO',
      error: '오류',
    },
    noFocuser: '포커서 없음',
    demoDevice: '데모 장치',
    demoDescription: '가상 포커서',
    unnamedDevice: 'USB 시리얼 장치',
    disconnect: '연결 해제',
    reconnect: '다시 연결',
    unplugged: '포커서가 분리되었습니다.',
    unpluggedMoving:
      '포커서가 분리되었습니다. 모터가 계속 움직일 수 있으니 필요하면 전원을 차단하세요.',
    lost: '연결 끊김: {{reason}}',
  },
  errors: {
    checkCable: '케이블과 전원을 확인하세요.',
    permissionDenied: {
      title: 'USB 권한이 거부되었습니다',
      advice:
        '이 장치를 사용하려면 권한이 필요합니다. 다시 시도한 뒤 접근을 허용하세요.',
    },
    openFailed: {
      title: '포트를 열 수 없습니다',
      advice:
        '다른 앱이 사용 중일 수 있습니다. 그 앱을 닫거나, 케이블을 다시 꽂고 검색하세요.',
    },
    unsupportedBaudRate: {
      title: '지원하지 않는 통신 속도',
      advice:
        '어댑터가 이 통신 속도를 거부했습니다. 설정에서 9600을 선택하세요.',
    },
    unsupportedDataBits: {
      title: '지원하지 않는 데이터 비트',
      advice:
        '어댑터가 이 데이터 비트를 거부했습니다. 설정에서 8을 선택하세요.',
    },
    unsupportedStopBits: {
      title: '지원하지 않는 정지 비트',
      advice: '어댑터가 이 정지 비트를 거부했습니다. 설정에서 1을 선택하세요.',
    },
    unsupportedParity: {
      title: '지원하지 않는 패리티',
      advice:
        '어댑터가 이 패리티를 거부했습니다. 설정에서 ‘없음’을 선택하세요.',
    },
    unsupportedFlowControl: {
      title: '지원하지 않는 흐름 제어',
      advice:
        '어댑터가 이 흐름 제어를 거부했습니다. 설정에서 ‘없음’을 선택하세요.',
    },
    tooFewDataBits: {
      title: '데이터 비트가 부족합니다',
      advice:
        '5비트나 6비트로는 포커서 명령을 보낼 수 없습니다. 설정에서 8을 선택하세요.',
    },
    notResponding: {
      title: '포커서 응답 없음',
      advice:
        '전원을 확인하세요. 통신 속도가 맞지 않거나 myFocuserPro2 프로토콜을 쓰지 않는 컨트롤러일 수 있습니다.',
    },
    unparseableReplies: {
      title: '읽을 수 없는 응답',
      advice:
        '응답이 myFocuserPro2 형식이 아닙니다. 프로토콜과 통신 속도를 확인하세요.',
    },
    detached: {
      title: '포커서가 분리되었습니다',
      advice: '케이블을 꽂고 다시 검색하세요.',
    },
    cancelled: {
      title: '연결이 취소되었습니다',
      advice: '연결하려면 장치를 누르세요.',
    },
  },
  control: {
    position: '현재 위치 · 스텝',
    positionLabel: '현재 위치 {{position}}',
    idle: '대기 중',
    moving: '이동 중',
    movingTo: '이동 중 → {{target}}',
    lastKnown: '마지막 확인 값',
    temperature: '온도',
    temperatureChange: '이동 후 {{change}}',
    deviceMax: '장치 최대값',
    safetyMax: '안전 최대값',
    notSet: '미설정',
    chooseDevice: '장치 선택',
    tryDemo: '데모 체험',
    connecting: '포커서 응답을 기다리는 중…',
    savePreset: '프리셋 저장',
    previous: '이전 위치',
    history: '기록',
    eyepiece: '안시 모드',
    goTo: '목표 위치',
    go: '이동',
    goToTitle: '위치로 이동',
    now: '현재 {{position}}',
    step: '스텝',
    customStep: '사용자 스텝',
    customStepDown: '사용자 스텝만큼 감소',
    customStepUp: '사용자 스텝만큼 증가',
    stop: '정지',
    stopCaption: '비상 정지가 아닙니다. 전원을 차단할 준비를 하세요.',
    stopCaptionShort: '비상 정지가 아닙니다',
  },
  notices: {
    positionChangedTitle:
      '이전 위치 {{storedPosition}}, 현재 {{reportedPosition}}',
    positionChanged:
      '다른 포커서, 다른 프로그램 또는 카운트 손실이 원인일 수 있습니다. 프리셋이 어긋날 수 있습니다.',
    openDetails: '포커서 정보 열기',
    positionAboveLimit:
      '현재 위치가 한계({{limit}})보다 큽니다. 범위 안의 목표 위치로 이동하세요.',
    deviceMaxLower:
      '안전 최대값이 장치 최대값보다 큽니다. 적용되는 한계: {{deviceMax}}',
    temperatureCompensation:
      '온도 보정이 켜져 있어 컨트롤러가 스스로 모터를 움직입니다.',
  },
  rejection: {
    notConnected: '연결된 포커서가 없습니다.',
    safetyMaxUnset: '먼저 안전 최대값을 설정하세요.',
    notInteger: '스텝 수를 정수로 입력하세요.',
    belowZero: '목표 {{target}}: 최소 위치 0보다 작습니다.',
    aboveSafetyMax: '목표 {{target}}: 안전 최대값 {{limit}}보다 큽니다.',
    aboveDeviceMax: '목표 {{target}}: 장치 최대값 {{limit}}보다 큽니다.',
    positionAboveLimit:
      '포커서가 한계 밖에 있습니다. 0~{{limit}} 사이의 목표 위치로 이동하세요.',
  },
  move: {
    confirmTitle: '{{target}} 위치로 이동할까요?',
    confirm: '이동',
    currentPosition: '현재 위치',
    distance: '이동 거리',
    recordedTemperature: '당시 온도',
    currentTemperature: '현재 온도',
    arrived: '{{position}} 위치에 도착했습니다',
    stopped: '{{position}} 위치에서 멈췄습니다',
    ignored:
      '포커서가 이동 명령을 무시했습니다. 전원을 확인하고 다시 시도하세요.',
    noMotorSupply:
      '포커서가 이동 명령을 무시했습니다. 모터 전원이 감지되지 않습니다.',
    endedShort: '목표 {{target}}에 못 미친 {{position}} 위치에서 멈췄습니다.',
    haltedMovingAway:
      '포커서가 목표에서 멀어져 정지했습니다. 다시 움직이기 전에 상태를 확인하세요.',
    haltedOutsideRange: '포커서가 허용 범위 밖으로 움직여 정지했습니다.',
    haltedByNewLimit: '목표가 새 안전 최대값보다 커서 정지했습니다.',
    targetDropped: '앱을 벗어나 대기 중이던 이동을 취소했습니다.',
  },
  keypad: {
    clear: '모두 지우기',
    backspace: '한 자리 지우기',
    outOfRange: '{{min}}~{{max}} 사이의 정수를 입력하세요.',
  },
  safety: {
    title: '포커서를 움직이기 전에',
    adviceMaximum: '최대값을 여유 있게 낮춰 설정하세요.',
    advicePath: '이동 경로에 걸리는 것이 없게 하세요.',
    advicePower: '전원을 차단할 준비를 하세요.',
    field: '안전 최대값',
    setMaximum: '최대값 설정',
    later: '나중에',
    connectedHint: '현재 위치 {{position}} · 장치 최대값 {{deviceMax}}',
    disconnectedHint:
      '연결한 뒤에 설정해도 됩니다. 데모 포커서는 최대 {{deviceMax}} 중 {{position}}에서 시작합니다.',
    fromDemo: '데모 모드에서 입력한 값입니다. 실제 망원경에 맞는지 확인하세요.',
    belowPosition: '현재 위치 {{position}}보다 작은 값입니다.',
  },
  devices: {
    scan: '검색',
    rescan: '다시 검색',
    scanning: '검색 중…',
    demoHint: '장비 없이 조작을 익혀 보세요',
    usbSection: 'USB 시리얼 장치',
    notScannedTitle: '포커서를 연결하세요',
    notScanned: 'OTG 어댑터로 연결한 뒤 검색을 누르세요.',
    emptyTitle: '시리얼 장치를 찾지 못했습니다.',
    empty: 'OTG 어댑터, 전원, 케이블을 확인하세요.',
    adviceOtg:
      'OTG 어댑터를 쓰세요. C-to-C 케이블은 인식되지 않는 경우가 많습니다.',
    adviceCable: '충전 전용이 아닌 데이터 케이블을 쓰세요.',
    adviceHub: '컨트롤러가 켜지지 않으면 유전원 허브를 쓰세요.',
    scanFailedTitle: '검색에 실패했습니다.',
    scanFailed: '어댑터를 다시 꽂고 검색하세요.',
    noUsbHostTitle: '이 휴대전화는 USB 호스트를 지원하지 않습니다',
    noUsbHost: '포커서를 제어할 수 없지만 데모는 체험할 수 있습니다.',
    scanNote:
      '검색은 장치 목록만 읽습니다. 장치를 누르기 전에는 포트를 열거나 명령을 보내지 않습니다.',
    stage: {
      permission: { pending: 'USB 권한', done: 'USB 권한 허용됨' },
      port: { pending: '포트 열기', done: '포트 열림 ({{settings}})' },
      reply: { pending: '포커서 응답', done: '포커서가 응답함' },
    },
    searchBaudRates: '다른 통신 속도 시도',
    searchProgress:
      '통신 속도 {{baudRate}} 시도 중 ({{attemptNumber}}/{{attemptCount}})',
    searchFailed:
      '어느 통신 속도에서도 응답이 없습니다. 전원과 케이블을 확인하세요. myFocuserPro2 프로토콜을 쓰지 않는 컨트롤러일 수 있습니다. 설정은 바뀌지 않았습니다.',
    baudRateFound:
      '통신 속도 {{baudRate}}에서 응답했습니다. 설정에 저장했습니다.',
    openSettings: '설정 열기',
  },
  presets: {
    add: '프리셋 추가',
    addTitle: '새 프리셋',
    editTitle: '프리셋 편집',
    import: '가져오기',
    export: '내보내기',
    search: '프리셋 검색',
    emptyTitle: '아직 프리셋이 없습니다.',
    empty: '제어 화면에서 저장하거나 여기에서 추가하세요.',
    noMatchTitle: '일치하는 프리셋이 없습니다.',
    noMatch: '이름이나 메모의 다른 부분으로 검색해 보세요.',
    hereNow: '현재 위치',
    movingHere: '여기로 이동 중',
    aboveSafetyMax: '안전 최대값 초과',
    aboveDeviceMax: '장치 최대값 초과',
    savedAt: '{{temperature}}에서 저장',
    notConnectedTitle: '연결된 포커서가 없습니다',
    notConnected: '프리셋 위치로 이동하려면 포커서를 연결하세요.',
    openDevices: '장치 열기',
    suggestedName: '초점 {{number}}',
    name: '이름',
    position: '위치',
    note: '메모 (선택)',
    useCurrentPosition: '현재 위치 사용',
    saved: '‘{{name}}’ 프리셋을 저장했습니다.',
    deleteTitle: '이 프리셋을 삭제할까요?',
    discardTitle: '변경 내용을 버릴까요?',
    discard: '버리기',
    problems: {
      entry: '프리셋 형식이 아닌 항목입니다.',
      name: '이름은 1~40자여야 합니다.',
      position: '위치는 0~10,000,000 사이의 정수여야 합니다.',
      note: '메모는 200자 이내의 글이어야 합니다.',
      temperatureC: '온도가 숫자가 아닙니다.',
      createdAt: '만든 시각이 ISO 날짜·시각 형식이 아닙니다.',
      updatedAt: '수정한 시각이 ISO 날짜·시각 형식이 아닙니다.',
      duplicateName: '같은 이름의 프리셋이 이미 있습니다.',
      listFull:
        '프리셋은 1,000개까지 저장할 수 있습니다. 먼저 하나를 삭제하세요.',
    },
  },
  presetImport: {
    result: '{{importedCount}}개 가져옴, {{skippedCount}}개 건너뜀',
    entry: '{{number}}번째 항목',
    clashTitle: '이미 있는 이름입니다',
    clashProgress: '{{number}}/{{total}}',
    existingPosition: '이 휴대전화',
    incomingPosition: '파일',
    applyToAll: '모두 적용',
    replace: '바꾸기',
    keepBoth: '둘 다 유지',
    cancel: '가져오기 취소',
    failedTitle: '가져오지 못했습니다',
    errors: {
      tooLarge: '파일이 5 MB를 넘어 프리셋 파일로 보기에는 너무 큽니다.',
      notUtf8:
        'UTF-8 텍스트 파일이 아닙니다. UTF-8로 저장한 뒤 다시 시도하세요.',
      notJson:
        '올바른 JSON 파일이 아닙니다. 내보내기로 만든 파일을 선택하세요. 직접 수정했다면 남은 쉼표, 주석, 빠진 따옴표를 확인하세요.',
      wrongFormat:
        '포커서 프리셋 파일이 아닙니다. ‘focuser-presets’ 형식, 숫자로 된 버전, 프리셋 목록이 있어야 합니다.',
      newerVersion:
        '더 새로운 Drawtube 버전에서 만든 파일입니다. 앱을 업데이트한 뒤 다시 시도하세요.',
      tooManyPresets:
        '프리셋이 1,000개를 넘게 됩니다. 일부를 삭제하거나 더 작은 파일을 가져오세요.',
      readFailed:
        '파일을 열 수 없습니다. 휴대전화에 복사한 뒤 다시 시도하세요.',
      storageFailed:
        '휴대전화 저장 공간을 사용할 수 없습니다. 공간을 확보한 뒤 다시 시도하세요.',
    },
  },
  files: {
    saved: '저장됨: {{name}}',
    saveFailed: '파일을 저장하지 못했습니다. 다른 폴더를 선택해 보세요.',
  },
  storage: {
    writeFailed:
      '변경 내용을 저장하지 못했습니다. 저장 공간을 확보한 뒤 다시 시도하세요.',
    settingsNotRead:
      '일부 설정을 읽지 못해 기본값을 사용합니다. 안전 최대값을 확인하세요.',
    presetsNotRead: '일부 프리셋을 읽지 못했습니다. 삭제된 것은 없습니다.',
    presetsUnreadable:
      '저장된 프리셋을 읽지 못했습니다. 프리셋은 휴대전화에 그대로 있습니다.',
    presetsCorrupt:
      '일부 프리셋이 손상되어 표시되지 않습니다. 원본 데이터는 보관됩니다.',
    saveCopy: '사본 저장',
  },
  brightScreen: {
    filePicker: {
      title: '파일 선택 화면은 밝습니다',
      message: 'Android 시스템 화면이라 적색으로 표시할 수 없습니다.',
    },
    themeChange: {
      title: '야간 모드를 끌까요?',
      message: '화면이 밝아져 암적응이 깨질 수 있습니다.',
    },
  },
  eyepiece: {
    close: '안시 모드 닫기',
    stepSize: '스텝 크기',
    upHint: '음량 올리기 · 길게 누르면 반복',
    downHint: '음량 내리기 · 길게 누르면 반복',
  },
  history: {
    position: '위치',
    chartLabel: '{{title}} 그래프, {{min}}부터 {{max}}까지',
    recent: '최근 위치',
    noStops: '멈춘 위치가 여기에 표시됩니다.',
    emptyTitle: '아직 기록이 없습니다.',
    empty: '포커서를 움직이면 이번 연결의 위치와 온도가 여기에 표시됩니다.',
    noProbe: '이 포커서에는 온도 센서가 감지되지 않습니다.',
  },
  details: {
    title: '포커서 정보',
    emptyTitle: '연결된 포커서가 없습니다.',
    empty: '연결하면 펌웨어와 설정을 볼 수 있습니다.',
    adapterSection: '어댑터',
    device: '장치',
    chip: '칩',
    usbId: 'USB ID',
    serialSettings: '시리얼 설정',
    controllerSection: '컨트롤러',
    firmware: '펌웨어 버전',
    probe: '온도 센서',
    stepMode: '스텝 모드',
    fullStep: '풀 스텝',
    backlash: '펌웨어 백래시 보정',
    temperatureCompensation: '온도 보정',
    motorSupply: '모터 전원',
    present: '있음',
    missing: '없음',
    speedSection: '모터 속도',
    speed: { slow: '느림', medium: '보통', fast: '빠름' },
    countSection: '스텝 카운트',
    idleOnly: '대기 중에만 변경 가능',
    setPosition: '현재 위치 설정',
    setPositionHint:
      '컨트롤러의 카운트가 실제 드로튜브 위치와 다를 때 바로잡습니다. 모터는 움직이지 않습니다.',
    confirmPositionTitle: '{{position}} 위치로 설정할까요?',
    confirmPositionMessage:
      '모터는 움직이지 않고 카운트만 바뀝니다. 프리셋과 안전 최대값은 새 카운트를 따릅니다.',
    oldCount: '현재 카운트',
    newCount: '새 카운트',
    confirmPosition: '위치 설정',
    positionSet: '현재 위치를 설정했습니다: {{position}}',
    notConfirmed:
      '컨트롤러가 변경을 확인하지 않았습니다. 대기 중일 때 다시 시도하세요.',
  },
  log: {
    title: '시리얼 로그',
    hidePolls: '정기 조회 숨기기',
    save: '텍스트 파일로 저장',
    clear: '로그 지우기',
    emptyTitle: '로그가 비어 있습니다.',
    empty: '명령, 응답, 연결 이벤트가 여기에 표시됩니다.',
    kind: { sent: '송신', received: '수신', ignored: '무시', event: '이벤트' },
  },
  settings: {
    focuserSection: '포커서',
    stepSizes: '스텝 크기',
    stepSize: '스텝 크기 {{number}}',
    backlashSection: '백래시 보정',
    backlash: '백래시',
    approach: '최종 접근 방향',
    approachDirection: { increasing: '증가 방향', decreasing: '감소 방향' },
    backlashHint:
      '목표 위치, 프리셋, 이전 위치, 기록으로 이동할 때 목표를 지나쳤다가 돌아와 항상 같은 방향에서 도착합니다. 스텝 버튼은 지나치지 않습니다.',
    firmwareBacklash:
      '컨트롤러의 백래시 보정이 켜져 있어 앱에서는 보정하지 않습니다.',
    displaySection: '화면',
    theme: '테마',
    themes: { light: '라이트', dark: '다크', red: '야간 모드' },
    nightBrightness: '야간 밝기',
    language: '언어',
    serialSection: '시리얼',
    serialHint: '다음 연결부터 적용',
    baudRate: '통신 속도',
    dataBits: '데이터 비트',
    stopBits: '정지 비트',
    parity: '패리티',
    parities: {
      none: '없음',
      odd: '홀수',
      even: '짝수',
      mark: '마크',
      space: '스페이스',
    },
    flowControl: '흐름 제어',
    flowControls: {
      none: '없음',
      rtscts: 'RTS/CTS',
      dsrdtr: 'DSR/DTR',
      xonxoff: 'XON/XOFF',
    },
    timeout: '응답 제한 시간',
    shortTimeout:
      '온도 센서가 있는 컨트롤러는 최대 750 ms 동안 응답을 멈춥니다. 1,000 ms 미만이면 연결이 끊길 수 있습니다.',
    restoreDefaults: '기본값 복원',
    serialChanged: '현재 연결은 다른 시리얼 설정을 사용 중입니다.',
    generalSection: '일반',
    haptics: '진동 피드백',
    demoMode: '데모 모드',
  },
  about: {
    title: 'Drawtube 정보',
    version: '버전 {{version}}',
    safetySection: '안전',
    stopAdvice: '정지 버튼은 케이블로 명령을 보낼 뿐, 비상 정지가 아닙니다.',
    privacySection: '개인정보',
    privacy:
      'Drawtube에는 계정, 광고, 분석 도구, 네트워크 접속이 없습니다. 설정과 프리셋은 이 휴대전화에만 저장됩니다. 장치 정보는 포커서를 식별하고 제어하는 데에만 사용합니다.',
    controllersSection: '지원 컨트롤러',
    controllers:
      'myFocuserPro2 시리얼 프로토콜을 쓰는 컨트롤러를 지원합니다: Arduino Nano 자작품, Gemini Focuser Pro, 시리얼 모드의 ESP 자작품. 어댑터: CH34x, FTDI, CP210x, PL2303, CDC-ACM. Moonlite와 1세대 myFocuserPro 컨트롤러는 동작하지 않습니다.',
    noticesSection: '오픈 소스 고지',
  },
  crash: {
    title: '문제가 발생했습니다.',
    message: '설정과 프리셋은 안전합니다.',
  },
};
