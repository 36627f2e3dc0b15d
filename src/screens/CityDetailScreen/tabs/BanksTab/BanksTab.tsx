import type {ReactElement} from 'react';

import {getBanks} from '@/catalog/rows';
import type {City} from '@/models/city';

import {DetailList} from '../../components/DetailList';
import {SourceFooter} from '../../components/SourceFooter';
import {BankRow} from './BankRow';

interface BanksTabProps {
  city: City;
}

export function BanksTab({city}: BanksTabProps): ReactElement {
  const banks = getBanks(city.id);
  return (
    <DetailList>
      {banks.map(bank => (
        <BankRow key={bank.id} bank={bank} />
      ))}
      <SourceFooter
        advice="Confirm the code with the bank before you send money. These are head-office SWIFT codes, so one code can serve several cities."
        rows={banks}
      />
    </DetailList>
  );
}
