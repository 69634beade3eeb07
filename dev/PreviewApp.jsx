import { useEffect, useState } from 'react';

import { createPreviewServices } from './createPreviewServices';
import App from '../app/App';

let servicesPromise = null;

export default function PreviewApp() {
  const [services, setServices] = useState(null);

  useEffect(() => {
    servicesPromise ??= createPreviewServices();
    servicesPromise.then(setServices);
  }, []);

  return services && <App services={services} />;
}
