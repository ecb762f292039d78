export interface Notice {
  message: string;
  tone: 'info' | 'success' | 'error';
  action?: {label: string; onPress: () => void};
}

export interface NoticeService {
  /** Shows `notice` at the top of the screen, replacing the current one. */
  showNotice(notice: Notice): void;
}
