import { Banner } from '../ui/Banner';

export function ExportFailureBanner() {
  return (
    <Banner
      tone="error"
      title="The file couldn’t be made"
      body="Check that your phone has some free space, then try again."
    />
  );
}
