/** Records each PDF job in `pdfs`, with its `uri`, and each printed one in `printedPdfs`. */
export function createFakePrinter() {
  const pdfs = [];
  const printedPdfs = [];
  return {
    pdfs,
    printedPdfs,
    async createPdf(job) {
      const uri = `file:///cache/${pdfs.length}/${job.fileName}`;
      pdfs.push({ ...job, uri });
      return uri;
    },
    printPdf: async (uri) => void printedPdfs.push(pdfs.find((pdf) => pdf.uri === uri)),
  };
}
