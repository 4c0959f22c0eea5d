export function useReportMaintenance(): void {}
