import Banner from '../Banner';

export default function DriveErrorBanner({ message }) {
  if (!message) return null;
  return <Banner isError icon="alert-circle-outline" message={message} />;
}
