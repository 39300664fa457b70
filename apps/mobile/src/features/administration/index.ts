export { ApiKeys } from './ui/ApiKeys';
export { Devices } from './ui/Devices';
export { Trucks } from './ui/Trucks';
export { Users } from './ui/Users';
export { Voyages } from './ui/Voyages';
