import { configure } from 'arktype/config';

// Without `new Function`, which Hermes and the page's content security policy may refuse.
configure({ jitless: true });
