import { useState } from 'react';
import { LinkRow, SwitchRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { useSetting, useStores } from '../../context/StoresContext';
import { useWriteFailureToast } from '../../hooks/useWriteFailureToast';

function useEditableSetting(name) {
  const { settingsStore } = useStores();
  const showWriteFailure = useWriteFailureToast();
  const saveValue = value =>
    settingsStore.updateSettings({ [name]: value }).catch(showWriteFailure);
  return [useSetting(name), saveValue];
}

export function SwitchSetting({ name, ...rowProps }) {
  const [value, saveValue] = useEditableSetting(name);
  return <SwitchRow {...rowProps} isOn={value} onChange={saveValue} />;
}

export function ChoiceSetting({ name, icon, title, options }) {
  const [value, saveValue] = useEditableSetting(name);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <LinkRow
        icon={icon}
        title={title}
        subtitle={options.find(option => option.value === value).title}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={options}
        value={value}
        onChange={saveValue}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
