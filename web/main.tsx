import { mount } from './mount';
import { webEnvironment } from './webEnvironment';

mount(webEnvironment());
