export const home = {
  thisShift: 'This shift',
  netToday: 'Net today',
  netThisShift: 'Net this shift',
  goal: 'Goal {{amount}}',
  goalReached: 'Goal of {{amount}} reached',
  setGoal: 'Set a goal',
  start: 'Start day',
  startHint: 'Records your route and distance',
  startAgain: 'Start again',
  startAgainHint: 'Adds to today’s report',
  finish: 'Finish day',
  finishTitle: 'Finish your day?',
  finishMessage: 'Recording stops and your daily report opens. You can correct it afterwards.',
  finishConfirm: 'Finish',
  keepDriving: 'Keep driving',
  since: 'since {{time}}',
  todaysReport: 'Today’s report',
  modes: { recording: 'Recording route', routeOff: 'Route off', elsewhere: 'On another phone' },
  signals: { waiting: 'Finding GPS', good: 'GPS good', weak: 'GPS weak', lost: 'No GPS' },
  noMap: {
    recording: {
      title: 'Waiting for GPS',
      message: 'Your route appears here as soon as the phone finds its position.',
    },
    routeOff: {
      title: 'Your time is still counted',
      message: 'Type the distance now, or after you finish.',
    },
    elsewhere: {
      title: 'Recording on another phone',
      message: 'The route appears here when that phone syncs.',
    },
  },
  service: '{{name}} service',
};

export const location = {
  explanation:
    'Roadtally uses your location to draw your route and measure your distance, also with the screen off. It records only between Start and Finish.',
  continue: 'Continue',
  allow: 'Allow location',
  openSettings: 'Open Settings',
  startWithoutRoute: 'Start without route',
  typeInstead: 'Or start now and type the distance yourself.',
  undetermined: {
    title: 'Record your route?',
    message: 'Allow location to record the route and distance.',
  },
  denied: {
    title: 'Location is not allowed',
    message: 'Roadtally needs it to record your route and distance. Allow it in Settings.',
  },
  approximate: {
    title: 'Precise location is off',
    message:
      'An approximate position cannot measure distance. Turn on Precise Location in Settings.',
  },
  servicesOff: {
    title: 'Location is switched off',
    message: 'Switch on your phone’s location to record your route and distance.',
  },
  signalLost: {
    title: 'No GPS signal',
    message: 'Roadtally keeps trying. The missing stretch will count as a straight line.',
  },
  writeFailed: {
    title: 'Your route is not being saved',
    message: 'Free up some storage and keep the app open. It will then save the missing part.',
  },
};

export const route = {
  title: 'Route',
  map: 'Map of the route',
  notificationTitle: 'Recording route',
  notificationBody: 'Open Roadtally to finish your day.',
  gaps_one:
    'One gap without GPS ({{duration}}): {{distance}} is estimated as a straight, dashed line.',
  gaps_other:
    '{{count}} gaps without GPS ({{duration}}): {{distance}} is estimated as straight, dashed lines.',
  unrecorded: 'No distance was recorded {{times}}.',
};

export const workday = {
  title: 'Workday',
  add: 'Add workday',
  edit: 'Edit workday',
  save: 'Save workday',
  delete: 'Delete workday',
  deleteTitle: 'Delete this workday?',
  deleteMessage:
    'Its times, distance and route are deleted for good. Trips, earnings and expenses stay.',
  started: 'Started',
  finished: 'Finished',
  notYet: 'Not yet',
  now: 'now',
  inProgress: 'in progress',
  duration: 'Working time: {{duration}}',
  typedDistance: 'Distance (typed)',
  distanceSources: { gps: 'Measured by GPS', manual: 'Typed by hand' },
  enterDistance: 'Enter distance',
  useGpsDistance: 'Use GPS distance',
  gpsDistanceHint: 'GPS measured {{distance}}. Type a distance only to replace it.',
  noRouteHint: 'Type the distance that you drove.',
  errors: {
    startInFuture: 'The start cannot be in the future.',
    endInFuture: 'The finish cannot be in the future.',
    endBeforeStart: 'The finish cannot be before the start.',
    overlap: 'This overlaps your workday from {{start}} to {{end}}.',
    routeIncomplete:
      'The route has not reached this phone yet. Type the distance for the new times.',
  },
  unfinished: {
    olderThanOneDay: {
      title: 'Did you forget to finish?',
      message: 'Your workday has been running since {{time}}. When did it end?',
    },
    newerWorkdayActive: {
      title: 'Two workdays are running',
      message: 'They were started on different phones. When did the one from {{time}} end?',
    },
    recordedElsewhere: {
      title: 'Finish from this phone?',
      message:
        'Another phone has been recording since {{time}}. If you still have it, finish there to keep the whole route.',
    },
  },
  finishAt: { lastPointTime: 'At last point, {{time}}', lastMovementTime: 'When parked, {{time}}' },
  chooseEndTime: 'Choose the time',
  notNow: 'Not now',
};

export const report = {
  net: 'Net for the day',
  loaded: 'Loaded',
  stopped: 'Stopped',
  stop: 'Stop {{number}} · {{duration}}',
  estimated: 'GPS missed part of this day',
  entries: 'Earnings and expenses',
  noEntries: 'No earnings or expenses on this day.',
  noTrips: 'No cargo on this day.',
  noWorkday: 'No workday recorded',
  noWorkdayHint: 'Forgot to press Start? Add the times and distance.',
  futureHint: 'This day is still ahead.',
  noRoute: 'No route recorded',
  typedDistanceHint: 'The distance was typed by hand.',
  routePending: 'The route has not arrived yet',
  routePendingHint: 'It downloads once the phone that recorded it has synced.',
  routePendingOfflineHint: 'It downloads when you are back online.',
  editWorkdaysHint: 'Tap a workday to correct its times or distance.',
};
