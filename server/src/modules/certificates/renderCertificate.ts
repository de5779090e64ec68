import { join } from 'node:path';
import type { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { ASSETS_DIR } from '../../paths';
import type { CertificateRow } from './tables';

type Wording = Pick<
  CertificateRow,
  'holderName' | 'courseTitle' | 'companyName' | 'issuedOn' | 'serial' | 'template'
>;

let compiler: Promise<NodeCompiler> | undefined;

async function loadCompiler(): Promise<NodeCompiler> {
  const typst = await import('@myriaddreamin/typst-ts-node-compiler');
  return typst.NodeCompiler.create({
    workspace: ASSETS_DIR,
    fontArgs: [{ fontPaths: [join(ASSETS_DIR, 'fonts')] }],
  });
}

export async function renderCertificate({
  holderName,
  courseTitle,
  companyName,
  issuedOn,
  serial,
  template,
}: Wording): Promise<Buffer> {
  const typst = await (compiler ??= loadCompiler());
  const pdf = typst.pdf({
    mainFilePath: join(ASSETS_DIR, 'certificate.typ'),
    // Inputs reach the template as strings, never as markup.
    inputs: { holderName, courseTitle, companyName, issuedOn, serial, template },
  });
  // Typst keeps every layout that it has made until told to forget.
  typst.evictCache(10);
  return pdf;
}
