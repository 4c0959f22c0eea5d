export const FREE_REPORT_LIMIT = 5;
