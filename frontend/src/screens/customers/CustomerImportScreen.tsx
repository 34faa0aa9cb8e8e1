import type { ReactNode } from 'react';
import { useCustomerImport } from '../../api/customer-import';
import { ImportIntro } from '../../components/customers/import/ImportIntro';
import { ImportProgress } from '../../components/customers/import/ImportProgress';
import { ImportReview } from '../../components/customers/import/ImportReview';
import { useImportFile } from '../../components/customers/import/use-import-file';

export function CustomerImportScreen(): ReactNode {
  const importFile = useImportFile();
  const newCustomers = importFile.file?.preview.new_customers ?? [];
  const customerImport = useCustomerImport(newCustomers);

  if (importFile.file === null) return <ImportIntro importFile={importFile} />;
  if (customerImport.status !== 'idle')
    return <ImportProgress customerImport={customerImport} totalCount={newCustomers.length} />;
  return <ImportReview file={importFile.file} importFile={importFile} onImport={customerImport.start} />;
}
