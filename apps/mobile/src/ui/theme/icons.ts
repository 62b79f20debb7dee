import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

interface SymbolNames {
  ios: SFSymbol;
  android: AndroidSymbol;
  web: AndroidSymbol;
}

function defineIcon(sfSymbol: SFSymbol, materialSymbol: AndroidSymbol): SymbolNames {
  return { ios: sfSymbol, android: materialSymbol, web: materialSymbol };
}

export const icons = {
  add: defineIcon('plus', 'add'),
  adverseEvent: defineIcon('waveform.path.ecg', 'monitor_heart'),
  announcement: defineIcon('megaphone', 'campaign'),
  assessment: defineIcon('list.clipboard', 'assignment'),
  attach: defineIcon('paperclip', 'attach_file'),
  back: defineIcon('chevron.left', 'arrow_back_ios_new'),
  calendar: defineIcon('calendar', 'calendar_today'),
  chart: defineIcon('chart.bar', 'bar_chart'),
  check: defineIcon('checkmark', 'check'),
  checkCircle: defineIcon('checkmark.circle', 'check_circle'),
  chevronDown: defineIcon('chevron.down', 'keyboard_arrow_down'),
  chevronRight: defineIcon('chevron.right', 'chevron_right'),
  chevronUp: defineIcon('chevron.up', 'keyboard_arrow_up'),
  clear: defineIcon('xmark.circle', 'cancel'),
  clock: defineIcon('clock', 'schedule'),
  close: defineIcon('xmark', 'close'),
  comment: defineIcon('text.bubble', 'chat'),
  conflict: defineIcon('exclamationmark.arrow.triangle.2.circlepath', 'sync_problem'),
  document: defineIcon('doc.text', 'description'),
  drug: defineIcon('pills', 'pill'),
  edit: defineIcon('pencil', 'edit'),
  error: defineIcon('exclamationmark.circle', 'error'),
  filter: defineIcon('line.3.horizontal.decrease', 'filter_list'),
  hide: defineIcon('eye.slash', 'visibility_off'),
  history: defineIcon('clock.arrow.circlepath', 'history'),
  info: defineIcon('info.circle', 'info'),
  key: defineIcon('key', 'key'),
  link: defineIcon('link', 'link'),
  list: defineIcon('list.bullet', 'list'),
  lock: defineIcon('lock', 'lock'),
  mail: defineIcon('envelope', 'mail'),
  more: defineIcon('ellipsis', 'more_horiz'),
  move: defineIcon('arrow.left.arrow.right', 'swap_horiz'),
  offline: defineIcon('icloud.slash', 'cloud_off'),
  patients: defineIcon('person.2', 'group'),
  pending: defineIcon('icloud.and.arrow.up', 'cloud_upload'),
  person: defineIcon('person', 'person'),
  personAdd: defineIcon('person.badge.plus', 'person_add'),
  personOff: defineIcon('person.badge.minus', 'person_remove'),
  phone: defineIcon('iphone', 'smartphone'),
  search: defineIcon('magnifyingglass', 'search'),
  send: defineIcon('paperplane', 'send'),
  settings: defineIcon('gearshape', 'settings'),
  share: defineIcon('square.and.arrow.up', 'share'),
  shield: defineIcon('checkmark.shield', 'verified_user'),
  show: defineIcon('eye', 'visibility'),
  signature: defineIcon('signature', 'signature'),
  signOut: defineIcon('rectangle.portrait.and.arrow.right', 'logout'),
  site: defineIcon('building.2', 'domain'),
  strike: defineIcon('strikethrough', 'strikethrough_s'),
  study: defineIcon('testtube.2', 'science'),
  sync: defineIcon('arrow.triangle.2.circlepath', 'sync'),
  synced: defineIcon('checkmark.icloud', 'cloud_done'),
  table: defineIcon('tablecells', 'table'),
  timeline: defineIcon('chart.bar.doc.horizontal', 'view_timeline'),
  undo: defineIcon('arrow.uturn.backward', 'undo'),
  unlock: defineIcon('lock.open', 'lock_open'),
  warning: defineIcon('exclamationmark.triangle', 'warning'),
};

export type IconName = keyof typeof icons;
