export const reports = { sharePdf: "Share as PDF" };
