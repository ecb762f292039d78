export const REPORT_TYPES = ['cameraReport', 'cameraList', 'lensList'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const REPORT_FORMATS = ['pdf', 'csv', 'zoeLog', 'ves'] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];
