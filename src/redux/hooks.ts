import {useDispatch, useSelector} from 'react-redux';
import {TrackerDispatch, TrackerState} from './state';

export const useTrackerDispatch = useDispatch.withTypes<TrackerDispatch>();

export const useTracker = useSelector.withTypes<TrackerState>();
