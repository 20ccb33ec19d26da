export {default as AccountMenuButton} from './components/AccountMenuButton';
