import { certificateRoutes } from '@learning/core/contract/certificates';
import { addEndpoints } from './endpoints';

export const certificateApi = addEndpoints(({ query, paged }) => ({
  certificates: paged(certificateRoutes.list, { provides: ['Certificate'], offline: true }),
  certificate: query(certificateRoutes.get, { provides: ['Certificate'], offline: true }),
  certificateBySerial: query(certificateRoutes.lookUp, { provides: ['Certificate'] }),
}));

export const { useCertificatesInfiniteQuery, useCertificateQuery, useCertificateBySerialQuery } =
  certificateApi;
